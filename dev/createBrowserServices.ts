import { systemClock } from "@/services/device/systemClock";
import type { Services } from "@/services/types";
import noop from "lodash/noop";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { browserFiles } from "./browserFiles";
import { createBrowserStorage } from "./createBrowserStorage";
import { createSampleValues } from "./sampleData";

function throwSimulatedError(): never {
	throw new Error("Simulated failure");
}

function rejectOperation(): Promise<never> {
	return Promise.resolve().then(throwSimulatedError);
}

/** Returns the services that `?scenario=` replaces. */
function createScenarioServices(scenario: string): Partial<Services> {
	switch (scenario) {
		case "empty":
			return {};
		case "sample":
			return { storage: createBrowserStorage(scenario, createSampleValues("lod", 42)) };
		case "warlock":
			return { storage: createBrowserStorage(scenario, createSampleValues("rotw", 42)) };
		case "complete":
			return { storage: createBrowserStorage(scenario, createSampleValues("lod", 100)) };
		case "malformed":
			return {
				storage: createBrowserStorage(scenario, { grail: '{"schemaVersion":1,"data":[{"it' }),
			};
		case "failing-reads":
			return { storage: { ...createBrowserStorage(scenario), get: rejectOperation } };
		case "failing-writes":
			return { storage: { ...createBrowserStorage(scenario), set: rejectOperation } };
		// The Grail and More tabs read the clock while they render.
		case "render-error":
			return { clock: { getCurrentTime: throwSimulatedError } };
		default:
			throw new RangeError(`Unknown scenario "${scenario}"`);
	}
}

export function createBrowserServices(): Services {
	const scenario = new URLSearchParams(location.search).get("scenario") ?? "empty";
	return {
		storage: createBrowserStorage(scenario),
		files: browserFiles,
		haptics: { playLightImpact: noop },
		clock: systemClock,
		setNativeAppearance: noop,
		DatePicker: BrowserDatePicker,
		...createScenarioServices(scenario),
	};
}
