import dayjs, { extend } from "dayjs"
import utc from "dayjs/plugin/utc"

// The timezone plugin is left out: it depends on Intl features that Hermes lacks.
extend(utc)

export { dayjs }
