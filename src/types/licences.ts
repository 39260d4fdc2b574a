export type Licence = {
  /** The package or font that the licence covers. */
  name: string;
  /** An SPDX identifier. */
  licenceId: string;
  /** The full text, with its copyright lines. */
  paragraphs: string[];
};
