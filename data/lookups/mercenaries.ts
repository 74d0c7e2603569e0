import { createLookup } from "./createLookup";

export const { get: getMercenary } = createLookup(
	"mercenary",
	(dataset) => dataset.mercenaries,
	(mercenary) => mercenary.id,
);
