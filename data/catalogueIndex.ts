import generatedIndex from "./generated/index.json";
import type { CatalogueIndex } from "./types/catalogue";

export const catalogueIndex: CatalogueIndex = generatedIndex;
