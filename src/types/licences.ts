export type Licence = {
  /** The package or font that the licence covers. */
  name: string;
  /** An SPDX identifier. */
  licenceId: string;
  /** The full text with its copyright lines, as indices into `LicenceIndex.paragraphs`. */
  paragraphIndices: number[];
};

/** Most licences differ only in their copyright line, so each distinct paragraph is stored once. */
export type LicenceIndex = { paragraphs: string[]; licences: Licence[] };
