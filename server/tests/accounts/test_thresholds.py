from datetime import date

from leadout.accounts.models import ThresholdEntry, ThresholdKind
from leadout.accounts.thresholds import select_thresholds

ENTRIES = [
    ThresholdEntry(kind=ThresholdKind.FTP, effective_date=date(2027, 1, 1), value=240),
    ThresholdEntry(kind=ThresholdKind.FTP, effective_date=date(2027, 3, 1), value=260),
]


def test_new_value_applies_from_its_effective_date():
    assert select_thresholds(ENTRIES, date(2027, 3, 1)).ftp_w == 260


def test_new_value_leaves_earlier_dates_unchanged():
    assert select_thresholds(ENTRIES, date(2027, 2, 28)).ftp_w == 240


def test_first_value_covers_earlier_dates():
    assert select_thresholds(ENTRIES, date(2020, 1, 1)).ftp_w == 240
