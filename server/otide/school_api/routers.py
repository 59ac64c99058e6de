from otide.school_api import cards, scans, students

SCHOOL_ROUTERS = [scans.router, students.router, cards.router]
