// Every displayed time must be Lagos time, wherever the phone is.
process.env.TZ = "America/New_York"

const UNTRANSPILED_PACKAGES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@notifee",
	"@react-navigation",
	"standard-navigation",
	"@shopify/flash-list",
	"immer",
	"react-redux",
]

module.exports = {
	testTimeout: 60_000,
	projects: ["ios", "android"].map((platform) => ({
		preset: `jest-expo/${platform}`,
		displayName: platform,
		roots: ["<rootDir>/test"],
		testMatch: ["**/*.test.{ts,tsx}"],
		setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
		transformIgnorePatterns: [
			`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
			"/node_modules/@react-native/babel-preset/",
		],
	})),
}
