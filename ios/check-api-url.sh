#!/bin/sh
# Usage: check-api-url.sh ENV_FILE
# react-native-config falls back to .env when ENV_FILE is missing, so a release checks it first.

if ! grep -Eqs "^API_URL=[\"']?https://[[:alnum:]][^[:space:]]*$" "$1"; then
  echo "error: API_URL in $1 must be an https:// address" >&2
  exit 1
fi
