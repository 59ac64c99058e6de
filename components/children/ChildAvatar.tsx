import type { ReactElement } from "react"
import type { Child } from "../../helpers/children"
import { InitialsAvatar } from "../ui/InitialsAvatar"

interface ChildAvatarProps {
	child: Child
	size?: number
}

export function ChildAvatar({ child, size = 44 }: ChildAvatarProps): ReactElement {
	return <InitialsAvatar fullName={child.fullName} variant={child.avatarVariant} size={size} />
}
