import { formatFrames } from "../formatFrames";

it.each([
	[[1], "1 frame"],
	[[10], "10 frames"],
	[[5, 5, 5, 5, 9], "5/5/5/5/9 frames"],
	[[7, 4, 4, 4, 4, 4, 4, 4, 4, 11], "7/4×8/11 frames"],
])("formats %j as %s", (frames, expectedText) => {
	expect(formatFrames(frames)).toBe(expectedText);
});
