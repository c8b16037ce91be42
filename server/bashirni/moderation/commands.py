"""`flask moderation …`, the operator's commands."""

import getpass
from collections.abc import Callable
from functools import wraps
from typing import Any

import click
from flask.cli import AppGroup
from marshmallow import ValidationError

from bashirni.accounts.phones import normalize_phone
from bashirni.core.clock import KUWAIT_TIME_ZONE
from bashirni.core.fields import MAX_ID
from bashirni.moderation import actions
from bashirni.moderation.actions import ActionRefusedError, Decision
from bashirni.moderation.reports import list_open_reports

ID_TYPE = click.IntRange(1, MAX_ID)

command_group = AppGroup("moderation", help="Review reports, remove ads and ban accounts.")


def pass_decision(command: Callable[..., None]) -> Callable[..., None]:
    """Add --reason and --operator to `command`, and report a refusal as a command error."""

    @click.option("--reason", required=True, help="In Arabic: a removed ad's owner reads it.")
    @click.option("--operator", default=getpass.getuser, help="Default: the login name.")
    @wraps(command)
    def call_command(reason: str, operator: str, **arguments: Any) -> None:
        if not reason.strip():
            raise click.BadParameter("It must not be blank.", param_hint="--reason")
        try:
            command(Decision(operator, reason.strip()), **arguments)
        except ActionRefusedError as error:
            raise click.ClickException(str(error)) from None

    return call_command


def add_account_options(command: Callable[..., None]) -> Callable[..., None]:
    add_user_id = click.option("--user-id", type=ID_TYPE, help="As a report shows it.")
    add_phone = click.option("--phone", help="Also works after the account is deleted.")
    return add_user_id(add_phone(command))


def resolve_phone(user_id: int | None, phone: str | None) -> str:
    if user_id is not None and phone is None:
        return actions.get_user_phone(user_id)
    if user_id is None and phone is not None:
        try:
            return normalize_phone(phone)
        except ValidationError:
            raise click.BadParameter("Not a Kuwait mobile number.", param_hint="--phone") from None
    raise click.UsageError("Give either --user-id or --phone.")


# Users' text is printed with !r, which escapes line breaks and terminal control sequences.
@command_group.command("reports")
def print_open_reports() -> None:
    """List the open reports, oldest first."""
    for report in list_open_reports():
        click.echo(
            f"report={report.id} {report.created_at.astimezone(KUWAIT_TIME_ZONE):%F %R}"
            f" {report.reason} advertiser={report.advertiser_id} ad={report.ad_id or '-'}"
            f" reporter={report.reporter_id} note={report.note!r}"
        )


@command_group.command("history")
@click.option("--count", "action_count", type=ID_TYPE, default=50, show_default=True)
def print_recent_actions(action_count: int) -> None:
    """List the recorded actions, newest first."""
    for action in actions.list_recent_actions(action_count):
        click.echo(
            f"{action.created_at.astimezone(KUWAIT_TIME_ZONE):%F %R} {action.kind}"
            f" user={action.user_id or '-'} ad={action.ad_id or '-'}"
            f" report={action.report_id or '-'} operator={action.operator_name!r}"
            f" reason={action.reason!r}"
        )


@command_group.command("dismiss")
@click.argument("report_id", type=ID_TYPE)
@pass_decision
def dismiss_report(decision: Decision, report_id: int) -> None:
    """Close a report without acting on it."""
    actions.dismiss_report(report_id, decision)
    click.echo(f"Dismissed report {report_id}.")


@command_group.command("remove-ad")
@click.argument("ad_id", type=ID_TYPE)
@pass_decision
def remove_ad(decision: Decision, ad_id: int) -> None:
    """Permanently remove an ad and its files. AD_ID is its reference number."""
    actions.remove_ad_with_reason(ad_id, decision)
    click.echo(f"Removed ad {ad_id}.")


@command_group.command("ban")
@add_account_options
@pass_decision
def ban_account(decision: Decision, user_id: int | None, phone: str | None) -> None:
    """Ban an account's number, end its sessions and permanently remove its ads."""
    actions.ban_phone(resolve_phone(user_id, phone), decision)
    click.echo("Banned the number.")


@command_group.command("unban")
@add_account_options
@pass_decision
def unban_account(decision: Decision, user_id: int | None, phone: str | None) -> None:
    """Let a banned number sign in again."""
    actions.unban_phone(resolve_phone(user_id, phone), decision)
    click.echo("Lifted the ban.")
