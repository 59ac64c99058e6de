from otide.school_api import (
    announcements,
    calendar,
    cards,
    guardians,
    requests,
    scans,
    store,
    students,
)

SCHOOL_ROUTERS = [
    scans.router,
    store.router,
    students.router,
    cards.router,
    guardians.router,
    requests.router,
    announcements.router,
    calendar.router,
]
