import { DEFAULT_DROP_INPUTS, dropInputsSchema, type DropInputs } from "@/engine/drops/dropInputs";
import type { StorageFormat } from "./persistence/storageFormat";

export const DROP_INPUTS_FORMAT: StorageFormat<DropInputs> = {
	key: "dropInputs",
	label: "drop calculator inputs",
	emptyState: DEFAULT_DROP_INPUTS,
	schema: dropInputsSchema,
	getData: (state) => state,
};
