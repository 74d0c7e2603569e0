const { readdirSync } = require("node:fs");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const { configs } = require("typescript-eslint");

// Metro does not tree-shake, so importing one of these bundles the whole package.
const BARREL_MODULES = [
	"lodash",
	"lucide-react-native",
	"@expo-google-fonts/inter",
	"zod",
	"zod/mini",
];
const restrictedBarrels = BARREL_MODULES.map((name) => ({ name, allowTypeImports: true }));

// A layer may import only the layers after it.
const LAYERS = ["./app", "./components", "./hooks", "./stores", "./engine", "./data"];
const SHIPPED_PATHS = [...LAYERS, "./constants", "./services", "./index.ts"];
const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
	target: layer,
	from: LAYERS.slice(0, index + 1),
}));

const featureZones = readdirSync("app", { withFileTypes: true })
	.filter((entry) => entry.isDirectory() && entry.name !== "navigation")
	.map(({ name }) => ({
		target: `./app/${name}`,
		from: "./app",
		except: [`./${name}`],
		message: "Features link through routes. Move shared code to components/ or hooks/.",
	}));

const importZones = [
	...layerZones,
	...featureZones,
	{ target: "./components/ui", from: ["./components/game", "./stores", "./engine", "./data"] },
	{ target: ["./constants", "./services"], from: LAYERS },
	{ target: ["./engine", "./data", "./services"], from: "./constants" },
	{ target: ["./engine", "./data", "./constants"], from: "./services" },
	{ target: LAYERS, from: "./services/device" },
	{ target: SHIPPED_PATHS, from: ["./dev", "./test", "./e2e", "./scripts"] },
];

module.exports = defineConfig(
	globalIgnores(["**/dist", "**/.expo"]),
	expoConfig,
	{
		files: ["**/*.{ts,tsx}"],
		extends: [configs.strictTypeChecked],
		languageOptions: { parserOptions: { projectService: true } },
		rules: {
			curly: "error",
			"no-nested-ternary": "error",
			"no-restricted-imports": ["error", { paths: restrictedBarrels }],
			"@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
			"@typescript-eslint/no-require-imports": ["error", { allow: ["\\.json$"] }],
			"@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
			// The TypeScript compiler reports the same errors without parsing every dependency again.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
			"import/order": [
				"error",
				{
					groups: ["builtin", "external", "internal", "parent", "sibling"],
					pathGroups: [{ pattern: "@/**", group: "internal" }],
					alphabetize: { order: "asc", caseInsensitive: true },
					"newlines-between": "never",
				},
			],
		},
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: TEST_FILES,
		rules: {
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
			"import/no-restricted-paths": ["error", { zones: importZones }],
		},
	},
	{
		files: ["engine/**", "data/**/*.ts"],
		rules: {
			"no-restricted-imports": [
				"error",
				{
					paths: restrictedBarrels,
					patterns: [{ regex: "^(react|expo|@react-|@expo|zustand)" }],
				},
			],
		},
	},
);
