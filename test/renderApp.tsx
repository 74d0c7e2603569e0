import { render, screen } from "@testing-library/react-native";
import mapValues from "lodash/mapValues";
import { Root } from "@/app/Root";
import { createTestServices, type TestServiceOptions } from "./createTestServices";
import { createMemoryStorage, createStoredValue } from "./memoryStorage";
import { flushPendingWork } from "./userActions";

/** Renders the whole app on in-memory services, and resolves once the first screen shows. */
export async function renderApp(options: TestServiceOptions = {}) {
	const services = createTestServices(options);
	render(<Root services={services} />);
	await screen.findByTestId("Runewords tab");
	await flushPendingWork();
	return services;
}

/** Renders the app with the `data` of some storage keys already stored. */
export function renderAppWithData(dataByKey: Record<string, unknown>) {
	return renderApp({ storage: createMemoryStorage(mapValues(dataByKey, createStoredValue)) });
}

/** Unmounts the app and launches it again on the same storage. */
export function restartApp({ storage }: TestServiceOptions) {
	screen.unmount();
	return renderApp({ storage });
}
