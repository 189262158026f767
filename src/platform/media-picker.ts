export interface PickedFile {
  /** A copy in the cache directory, which the caller may move or delete. */
  uri: string;
  name: string | null;
}

export type PickResult =
  { status: 'picked'; files: PickedFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface MediaPicker {
  takePhoto(): Promise<PickResult>;
  /** Picks one or more images from the photo library. */
  pickPhotos(): Promise<PickResult>;
  /** Picks one or more PDF or image files. */
  pickDocuments(): Promise<PickResult>;
  /** Picks one file of any type. */
  pickFile(): Promise<PickResult>;
  /** Returns, once, the photos picked while Android had destroyed the app's activity. */
  takePendingPhotos(): Promise<PickedFile[]>;
}
