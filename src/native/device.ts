import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';
import type { SwitchProps } from 'react-native-paper';
import type { Day } from '../../domain/calendar/days';
import type { Language } from '../../domain/language';

/** Synchronous, so that the first frame has its theme, language and cached balances. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  clear(): void;
}

export type BiometricSensor = 'face' | 'fingerprint' | 'generic';

export type SigningResult =
  | { status: 'signed'; signature: string }
  | { status: 'cancelled' }
  /** The key is gone, a finger or face was added, or the sensor is locked out. */
  | { status: 'failed' };

export interface Biometrics {
  sensor(): Promise<BiometricSensor | null>;
  /** Replaces the phone's one key. Gives the RSA public key as base64 SPKI DER. */
  createKey(): Promise<string>;
  deleteKey(): Promise<void>;
  sign(request: {
    text: string;
    prompt: string;
    cancelLabel: string;
  }): Promise<SigningResult>;
}

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface ScannerProps {
  active: boolean;
  torch: boolean;
  /** Called for every frame that holds codes, with the text of each. */
  onCodes(texts: string[]): void;
  /** There is no camera, or it would not start. */
  onError(): void;
}

export interface Camera {
  permission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. Reads QR, Data Matrix and Code 128. */
  Scanner: ComponentType<ScannerProps>;
}

export interface PdfEvents {
  onLoad(): void;
  onError(): void;
  /** The reader scrolled or turned a page, which counts as activity. */
  onRead(): void;
}

export interface PdfViewerProps extends PdfEvents {
  base64: string;
  label: string;
}

export interface DatePickerProps {
  value: Day;
  min?: Day;
  max?: Day;
  label: string;
  language: Language;
  dark: boolean;
  accentColour: string;
  confirmLabel: string;
  cancelLabel: string;
  onPick(day: Day): void;
  onCancel(): void;
}

export interface LineChartProps {
  width: number;
  height: number;
  /** In points from the top left corner. */
  points: { x: number; y: number }[];
  markedIndex?: number;
  colour: string;
  surfaceColour: string;
}

export interface SharedFile {
  /** With its extension. */
  name: string;
  mediaType: string;
  base64: string;
}

/** All that the app needs from the phone. The entry point builds one and hands it to App. */
export interface Device {
  /** The server's address, with no slash at the end. */
  serverUrl: string;
  appVersion: string;
  /** How this phone appears among the enrolled ones. */
  name: string;
  /** The language that the phone is set to, if the app speaks it; otherwise Italian. */
  language: Language;
  preferences: KeyValueStore;
  /** Encrypted. Holds cached balances and drafts. */
  vault: KeyValueStore;
  token: {
    read(): Promise<string | null>;
    save(token: string): Promise<void>;
    clear(): Promise<void>;
  };
  biometrics: Biometrics;
  camera: Camera;
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
  /** A modal picker, open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  LineChart: ComponentType<LineChartProps>;
  Switch: ComponentType<SwitchProps>;
  /** Takes the screen reader, or the keyboard, to an element. */
  moveFocusTo(element: HostInstance): void;
  /** Makes the Tab key pass over everything in `frame` but its text field. */
  tabOnlyToField(frame: HostInstance): void;
  /** Both resolve when the customer cancels, too. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): void;
  /** Deletes the documents that viewing and sharing left on the phone. */
  removeFiles(): Promise<void>;
  /** Reports the network now and on each change; unknown counts as connected. */
  watchNetwork(listener: (connected: boolean) => void): () => void;
  /** Covers the app in the recent-apps view. */
  protectScreen(on: boolean): void;
  openSettings(): void;
  reportError(error: unknown): void;
}
