const moduleNameMapper = {
	"^@/(.*)$": "<rootDir>/$1",
	"^lucide-react-native/icons/(.*)$":
		"<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
};

const renderedProject = {
	moduleNameMapper,
	fakeTimers: { enableGlobally: true },
	testMatch: ["<rootDir>/**/*.test.tsx"],
	setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setup.ts"],
};

module.exports = {
	testTimeout: 60000,
	projects: [
		{ ...renderedProject, displayName: "ios", preset: "jest-expo/ios" },
		{ ...renderedProject, displayName: "android", preset: "jest-expo/android" },
		{ displayName: "unit", moduleNameMapper, testMatch: ["<rootDir>/**/*.test.ts"] },
	],
};
