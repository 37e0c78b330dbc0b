from leadout.accounts.models import User
from leadout.accounts.sign_in import delete_codes
from leadout.accounts.users import delete_user
from leadout.core.context import Context


def delete_account(context: Context, user: User) -> None:
    delete_codes(context, user.email)
    delete_user(context, user)
