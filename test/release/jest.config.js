module.exports = {
	rootDir: "../..",
	roots: ["<rootDir>/test/release"],
	testMatch: ["**/*.check.ts"],
	testTimeout: 900_000,
}
