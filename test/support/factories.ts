import type * as Api from "../../types/api.generated"

/** Thursday, 2:24 PM in Lagos. */
export const NOW = new Date("2027-01-14T13:24:00Z")
const CHILD_ID = "00000000-0000-4000-8000-000000000001"
export const SIBLING_ID = "00000000-0000-4000-8000-000000000002"
export const REQUEST_ID = "00000000-0000-4000-8000-000000000003"
export const ITEM_ID = "00000000-0000-4000-8000-000000000004"
export const CHILD_PATH = `/children/${CHILD_ID}`

function createFactory<Value>(defaults: Value) {
	return (overrides: Partial<Value> = {}): Value => ({ ...defaults, ...overrides })
}

export const buildSchool = createFactory<Api.SchoolResponse>({
	id: "school-1",
	name: "Palmcrest College",
	email: "office@example.com",
	phone: "+2342015550100",
	hasStore: true,
	hasPickupCards: true,
})

export const buildWallet = createFactory<Api.WalletResponse>({
	childId: CHILD_ID,
	balanceKobo: 435_000,
	dailyLimitKobo: 150_000,
	lowBalanceKobo: 100_000,
	spentTodayKobo: 85_000,
})

export const buildCard = createFactory<Api.CardResponse>({
	id: "card-1",
	childId: CHILD_ID,
	kind: "student",
	status: "active",
	serialSuffix: "4821",
	holderName: null,
	blockedReason: null,
	blockedAt: null,
})

export const buildEvent = createFactory<Api.EventResponse>({
	id: "event-1",
	childId: CHILD_ID,
	type: "arrival",
	at: "2027-01-14T06:42:00Z",
	guardianId: null,
	adultName: null,
	adultRelation: null,
})

export const buildChild = createFactory<Api.ChildResponse>({
	id: CHILD_ID,
	schoolId: "school-1",
	fullName: "Adaeze Okafor",
	className: "JSS 2",
	studentNumber: "PC-001",
	dob: "2014-05-03",
	bloodGroup: "O+",
	allergies: "Groundnuts",
	feeStatus: "partial",
	extraFields: [],
	school: buildSchool(),
	cards: [buildCard()],
	wallet: buildWallet(),
	todayEvents: [buildEvent()],
	openRequests: [],
	hasApprovedAbsence: false,
	missedArrivalDeadline: null,
})

export const buildSibling = createFactory(
	buildChild({
		id: SIBLING_ID,
		fullName: "Tobenna Okafor",
		wallet: null,
		cards: [],
		todayEvents: [],
	}),
)

export const buildRequest = createFactory<Api.RequestResponse>({
	id: REQUEST_ID,
	childId: CHILD_ID,
	parentId: "parent-1",
	type: "absence",
	date: "2027-01-15",
	endDate: null,
	time: null,
	reason: "Clinic visit",
	status: "pending",
	guardianId: null,
	guardianName: null,
	guardianRemoved: false,
	reply: null,
	createdAt: "2027-01-14T10:20:00Z",
	repliedAt: null,
	cancelledAt: null,
	canCancel: true,
})

export const buildGuardian = createFactory<Api.GuardianResponse>({
	id: "guardian-1",
	childId: CHILD_ID,
	fullName: "Ngozi Eze",
	relation: "Aunt",
	phone: "+2348025550131",
	photoUrl: null,
	status: "approved",
	note: null,
	submittedBy: "parent-1",
	createdAt: "2027-01-01T10:00:00Z",
	canRemove: true,
})

export const buildInboxItem = createFactory<Api.InboxItemResponse>({
	id: ITEM_ID,
	childId: null,
	childName: null,
	schoolName: "Palmcrest College",
	category: "announcement",
	title: "Sports day",
	body: "Wear house colours.",
	at: "2027-01-14T08:30:00Z",
	read: false,
	deepLink: `otide://inbox/${ITEM_ID}`,
})

export const buildPurchase = createFactory<Api.PurchaseResponse>({
	id: "purchase-1",
	childId: CHILD_ID,
	at: "2027-01-14T11:35:00Z",
	items: [{ name: "Meat pie", qty: 2, amountKobo: 55_000 }],
	totalKobo: 55_000,
	status: "approved",
	reason: null,
})

export const buildWalletDay = createFactory<Api.WalletDayResponse>({
	day: "2027-01-14",
	purchases: [],
	topUps: [],
	previousDay: null,
})

export const buildPrefs = createFactory<Api.AlertPrefsResponse>({
	arrival: true,
	departure: true,
	dropoff: true,
	pickup: true,
	noArrival: true,
	reply: true,
	wallet: true,
	announcement: true,
})

export const buildSession = createFactory<Api.SessionResponse>({
	id: "session-1",
	deviceName: "Galaxy A15",
	platform: "android",
	createdAt: "2027-01-03T10:00:00Z",
	lastActiveAt: "2027-01-03T10:00:00Z",
	isCurrent: true,
})

export const buildAlert = createFactory<Api.AlertEvent>({
	id: "alert-1",
	kind: "wallet",
	title: "Low wallet balance",
	body: "Adaeze Okafor has ₦900.00 left.",
	deepLink: `otide://children/${CHILD_ID}/wallet`,
})

export function buildInboxPage(items: Api.InboxItemResponse[], nextCursor: string | null = null) {
	return { items, nextCursor, unreadCount: items.filter((item) => !item.read).length }
}
