const { defineConfig, globalIgnores } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")

// A layer may import only the layers after it.
const LAYERS = [
	["test"],
	["dev"],
	["navigation"],
	["screens"],
	["components"],
	["hooks"],
	["contexts", "store"],
	["services"],
	["helpers"],
	["lib", "types"],
]

const layerZones = LAYERS.slice(1).map((directories, index) => ({
	target: directories,
	from: LAYERS.slice(0, index + 1).flat(),
}))

module.exports = defineConfig([
	globalIgnores(["server", "android", "ios", "**/dist", "**/.expo", "types/api.generated.ts"]),
	expoConfig,
	{
		rules: {
			"import/no-restricted-paths": [
				"error",
				{
					zones: [
						...layerZones,
						{ target: ["index.ts", "App.tsx"], from: ["dev", "test"] },
						{ target: "components/ui", from: "components", except: ["./ui"] },
						{ target: "components/ui", from: "types/api.generated.ts" },
					],
				},
			],
			"import/order": [
				"error",
				{
					groups: [["builtin", "external"], "parent", "sibling"],
					alphabetize: { order: "asc", caseInsensitive: true },
				},
			],
			"no-restricted-imports": [
				"error",
				{
					paths: ["@expo/vector-icons", "@expo-google-fonts/nunito"].map((name) => ({
						name,
						message: "The package root bundles every font. Import one font by its path.",
					})),
				},
			],
		},
	},
	{
		// Playwright reads a fixture's dependencies from its first parameter's object pattern.
		files: ["test/**/fixtures.ts"],
		rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
	},
	{
		files: ["**/*.ts", "**/*.tsx"],
		ignores: ["test/**"],
		rules: {
			"@typescript-eslint/explicit-module-boundary-types": "error",
			"@typescript-eslint/no-explicit-any": "error",
		},
	},
])
