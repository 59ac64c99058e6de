/** Validates the EXPO_PUBLIC_SERVER_URL build setting, and drops a trailing slash. */
export function parseServerUrl(value: string | undefined, isDevelopment: boolean): string {
	const pattern = isDevelopment ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/
	if (!value || !pattern.test(value)) {
		const scheme = isDevelopment ? "http or https" : "https"
		throw new Error(`EXPO_PUBLIC_SERVER_URL must be an ${scheme} URL; got ${value}`)
	}
	return value.replace(/\/+$/, "")
}
