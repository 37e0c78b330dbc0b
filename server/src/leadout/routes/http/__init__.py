"""Request handling that every route shares."""

from leadout.routes.http.authentication import CurrentUser, SignedInUser
from leadout.routes.http.router import AppServices, RequestContext, create_router

__all__ = ["AppServices", "CurrentUser", "RequestContext", "SignedInUser", "create_router"]
