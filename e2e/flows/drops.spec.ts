import { expect, test, type Page } from "@playwright/test";
import {
	fillField,
	getButton,
	getHeadline,
	goBack,
	openApp,
	openScreen,
	pressButton,
	selectOption,
} from "../actions";

async function readOdds(page: Page): Promise<number> {
	return Number((await getHeadline(page).innerText()).replace(/1 in |,/g, ""));
}

test.beforeEach(async ({ page }) => {
	await openApp(page);
	await openScreen(page, "Calculators", "Drop calculator");
});

test("300 magic find raises the chance by less than 4× (acceptance 5)", async ({ page }) => {
	const initialOdds = await readOdds(page);

	await fillField(page, "Magic find", "300");

	await expect.poll(async () => initialOdds / (await readOdds(page))).toBeCloseTo(2.36, 2);
});

test("8 players lower the 1 in N value (acceptance 6)", async ({ page }) => {
	const initialOdds = await readOdds(page);

	await getButton(page, "Increase Players").click({ clickCount: 7 });

	await expect(page.getByTestId("Players value")).toHaveText("8");
	expect(await readOdds(page)).toBeLessThan(initialOdds);
});

test("party near above players shows an error and keeps the result (acceptance 7)", async ({
	page,
}) => {
	await pressButton(page, "Increase Players");
	await pressButton(page, "Increase Party near");
	const initialOdds = await readOdds(page);

	await pressButton(page, "Increase Party near");

	await expect(page.getByRole("alert")).toContainText("can't be more than the 2 players");
	expect(await readOdds(page)).toBe(initialOdds);
});

test("a later calculator does not change the one under it", async ({ page }) => {
	await selectOption(page, "Best sources");
	await pressButton(page, "1 Andariel");
	await fillField(page, "Magic find", "500");

	await goBack(page);

	await expect(getButton(page, "Drop settings")).toContainText(/^0% MF/);
});
