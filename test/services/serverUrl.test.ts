import { parseServerUrl } from "../../services/api/serverUrl"

it.each([undefined, "http://api.example.com"])("refuses %s in a release", (value) => {
	expect(() => parseServerUrl(value, false)).toThrow("EXPO_PUBLIC_SERVER_URL must be an https URL")
})

it("accepts http in development", () => {
	expect(parseServerUrl("http://localhost:8000/", true)).toBe("http://localhost:8000")
})
