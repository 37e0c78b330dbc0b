from leadout.accounts.models import User
from leadout.accounts.sign_in import delete_codes
from leadout.accounts.users import delete_user
from leadout.connections.grants import release_grants
from leadout.core.context import Context


def delete_account(context: Context, user: User) -> None:
    release_grants(context, user)
    delete_codes(context, user.email)
    delete_user(context, user)
