from leadout.accounts.models import User
from leadout.accounts.users import find_user_by_email
from leadout.core.context import Context
from leadout.core.errors import NotFoundError


def get_user_by_email(context: Context, email: str) -> User:
    user = find_user_by_email(context, email)
    if user is None:
        raise NotFoundError("not_found", f"No rider has the email {email}.")
    return user
