import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { ChallengeSetup } from '../domain/syncRecord';
import { trackEvent } from '../services/analytics';
import { createChallengeStore, type ChallengeState } from '../store/challengeStore';
import { useLanguage } from './useLanguage';
import { useServices } from './useServices';

const COUNTDOWN_POLL_INTERVAL_MS = 100;

/** Starts a run on mount. It keeps the screen awake while it runs, and pauses when out of view. */
export function useChallengeRun(setup: ChallengeSetup): ChallengeState {
  const services = useServices();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const [store] = useState(() => createChallengeStore(services, setup, language));
  const challenge = useStore(store);
  const { status, endReason, showNextQuestion, pauseRun, updateCountdown } = challenge;

  useEffect(() => {
    showNextQuestion();
  }, [showNextQuestion]);

  useEffect(() => {
    if (status !== 'running') {
      return undefined;
    }
    // A tapped reminder can open another screen above the run.
    if (!isFocused) {
      pauseRun();
      return undefined;
    }
    const intervalId = setInterval(updateCountdown, COUNTDOWN_POLL_INTERVAL_MS);
    const releaseWakeLock = services.wakeLock.acquire();
    return () => {
      clearInterval(intervalId);
      releaseWakeLock();
    };
  }, [services, status, isFocused, pauseRun, updateCountdown]);

  useEffect(
    () => services.lifecycle.subscribe(isForeground => !isForeground && pauseRun()),
    [services, pauseRun],
  );

  useEffect(() => {
    if (endReason === 'expired' || endReason === 'exhausted') {
      trackEvent(services, 'challenge_completed');
    }
  }, [services, endReason]);

  return challenge;
}
