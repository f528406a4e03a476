from baton.core.tasks import Task
from baton.modules.conversations.jobs import DispatchMessageJob, SendReadReceiptJob
from baton.modules.whatsapp.dispatch import (
    dispatch_message,
    expire_dispatch,
    fail_undispatched_message,
)
from baton.modules.whatsapp.jobs import ExpireDispatchJob
from baton.modules.whatsapp.read_receipts import send_read_receipt

TASKS = [
    Task(DispatchMessageJob, dispatch_message, handle_failure=fail_undispatched_message),
    Task(ExpireDispatchJob, expire_dispatch),
    Task(SendReadReceiptJob, send_read_receipt),
]
