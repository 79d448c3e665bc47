import { useStore } from 'zustand';
import type { Settings } from '../domain/settings/settings';
import { useRuntime } from '../runtime/runtimeContext';

export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useRuntime().stores.settings, (state) => selectValue(state.data));
}
