export type PhotoSource = 'camera' | 'library';

/** One photo of a form, on its way to the server or already there. */
export interface PhotoDraft {
  key: string;
  /** Set once the server has it. */
  id?: string;
  /** The copy on this device, if it was picked here. */
  uri?: string;
  progress?: number;
  failure?: string;
}

export interface PhotoUploads {
  photos: PhotoDraft[];
  max: number;
  /** The stored photos, in order. */
  ids: string[];
  uploading: boolean;
  /** Set while a photo that failed keeps the form from being sent. */
  problem: string | undefined;
  denied: PhotoSource | undefined;
  /** Why some of the last pick was left out. */
  notice: string | undefined;
  add: (source: PhotoSource) => void;
  retry: () => void;
  remove: (key: string) => void;
  moveFirst: (key: string) => void;
}
