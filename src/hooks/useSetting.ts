import { useStore } from 'zustand';
import type { DeviceSettings } from '../services/deviceSettings';
import { useServices } from './useServices';

export function useSetting<Key extends keyof DeviceSettings>(key: Key): DeviceSettings[Key] {
  return useStore(useServices().settings, settings => settings[key]);
}
