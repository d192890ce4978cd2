/** A file being written for the user to take away. */
export interface OutgoingFile {
  write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Closes the file, and resolves to the step that hands it over. */
  finish(): Promise<() => Promise<void>>;
  /** Leaves no partial file behind. */
  abandon(): void;
}

export interface FileKind {
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
}

/** A file that the user brought, read a part at a time. */
export interface IncomingFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): void;
}

export const ZIP_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  // What some mail and chat apps call any attachment.
  'application/octet-stream',
];
