import type { ComponentType, Ref } from 'react';

export type FileKind = 'image' | 'video' | 'pdf';

/** A file outside the app's directory, such as a new photo. The phone may delete it at any time. */
export type TemporaryFile = { uri: string; mimeType: string };
export type PickedFile = TemporaryFile & { name: string; sizeBytes: number };

export type RemoteFile = { uri: string; headers: Record<string, string> };

/** The app's private files. Each `path` is relative, because iOS moves the directory on an update. */
export type FileSystem = {
  getUri(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, content: string, mimeType: string): Promise<void>;
  importFile(source: TemporaryFile, path: string): Promise<void>;
  /** Removes a file or a directory. A missing one is not an error. */
  remove(path: string): Promise<void>;
  /** Rejects when no response arrives. `file` is present only after a 200. */
  download(source: RemoteFile): Promise<{ status: number; file?: TemporaryFile }>;
  /** Builds a multipart body whose part `file` is read from `source.uri`. */
  buildUploadForm(source: TemporaryFile): Promise<FormData>;
};

export type CameraHandle = { takePhoto(): Promise<TemporaryFile> };

export type CameraProps = {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Turns on the barcode scanner. */
  onScanned?(code: string): void;
  onReady(): void;
  onError(): void;
};

export type SignaturePadProps = {
  inkColor: string;
  paperColor: string;
  /** Receives the whole drawing, as a base64 PNG, after each stroke. */
  onChange(pngBase64: string): void;
};

export type VideoPlayerProps = { source: RemoteFile; onEnd(): void; onError(): void };

export type MediaServices = {
  fileSystem: FileSystem;
  /** Resolves to undefined when the user cancels. */
  pickFile(kinds: FileKind[]): Promise<PickedFile | undefined>;
  /** Returns an upright JPEG without metadata, whose longer side is at most `maximumSidePixels`. */
  resizeImage(source: TemporaryFile, maximumSidePixels: number): Promise<TemporaryFile>;
  /** Shows a file in the phone's viewer. Rejects when no installed app can show it. */
  viewDocument(document: TemporaryFile & { title: string }): Promise<void>;
  Camera: ComponentType<CameraProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
};
