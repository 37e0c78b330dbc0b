from collections.abc import Callable
from uuid import UUID

from sqlalchemy import delete, select

from leadout.accounts.models import User
from leadout.core.context import Context, open_context
from leadout.core.services import Services


def find_user_by_email(context: Context, email: str) -> User | None:
    return context.session.scalar(select(User).where(User.email == email))


def get_or_create_user(context: Context, email: str) -> User:
    user = find_user_by_email(context, email)
    if user is None:
        user = User(email=email, sign_up_date=context.now.date())
        context.session.add(user)
        context.session.flush()
    return user


def lock_user(context: Context, user_id: UUID | str) -> User | None:
    """Lock the rider's row until the commit, and reload it. None if the account was deleted."""
    return context.session.scalar(
        select(User)
        .where(User.id == UUID(str(user_id)))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def run_with_user_lock(
    services: Services, user_id: UUID | str, operation: Callable[[Context, User], None]
) -> None:
    """Run operation in a transaction of its own, unless the account was deleted."""
    with open_context(services) as context:
        if user := lock_user(context, user_id):
            operation(context, user)


def delete_user(context: Context, user: User) -> None:
    """Delete the account. Foreign keys cascade to every row that it owns."""
    context.session.execute(delete(User).where(User.id == user.id))
