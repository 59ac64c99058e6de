import { render, screen } from "@testing-library/react-native"
import { AppRegistry } from "react-native"
import { advanceTime } from "./support/actions"

it("renders Phone entry from the production entry, with the real adapters", async () => {
	process.env.EXPO_PUBLIC_SERVER_URL = "https://otide.test"
	const registerComponent = jest.spyOn(AppRegistry, "registerComponent")
	jest.requireActual("../index")
	const [, getRoot] = registerComponent.mock.lastCall
	const Root = getRoot()

	render(<Root />)
	await advanceTime()

	expect(screen.getByRole("button", { name: "Send code" })).toBeVisible()
})
