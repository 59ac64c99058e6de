from otide.parent_api import authentication, children, health, updates

PARENT_ROUTERS = [children.router, updates.router, authentication.router, health.router]
