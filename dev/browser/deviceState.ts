// The simulated phone: the switches of the dev panel, and what the stand-ins have been asked to do.
import { create } from 'zustand';
import type { OutgoingFile } from '../../core/services';
import type { FakeAiMode } from '../fakeAi';
import type { RecordedRequest } from '../fakeNetwork';
import type { FakePageMode } from '../fakePages';

const SETTINGS_KEY = 'deviceSettings';

export interface DeviceSettings {
  isOffline: boolean;
  isPhotoAccessDenied: boolean;
  isScreenReaderEnabled: boolean;
  isColdStart: boolean;
  isHandleHidden: boolean;
  pageMode: FakePageMode;
  aiMode: FakeAiMode;
}

/** Survives a reload and "Delete all data". */
export const useDeviceSettings = create<DeviceSettings>(() => ({
  isOffline: false,
  isPhotoAccessDenied: false,
  isScreenReaderEnabled: false,
  isColdStart: false,
  isHandleHidden: false,
  pageMode: 'answer',
  aiMode: 'answer',
  ...(JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}') as Partial<DeviceSettings>),
}));

useDeviceSettings.subscribe((settings) => localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)));

export interface Attachment extends OutgoingFile {
  name: string;
  sizeBytes: number;
}

export interface SystemSheetContent {
  title: string;
  attachments: Attachment[];
  text: string | null;
  close(): void;
}

interface DeviceActivity {
  requests: RecordedRequest[];
  systemSheet: SystemSheetContent | null;
  /** Calls of returnToSourceApp. */
  returnCount: number;
  isFullBrightness: boolean;
}

/** Starts empty at each page load. */
export const useDeviceActivity = create<DeviceActivity>(() => ({
  requests: [],
  systemSheet: null,
  returnCount: 0,
  isFullBrightness: false,
}));
