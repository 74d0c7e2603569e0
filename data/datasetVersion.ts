/** The game patch that data/generated was built from. */
export const DATASET_VERSION = "3.4.95032";
