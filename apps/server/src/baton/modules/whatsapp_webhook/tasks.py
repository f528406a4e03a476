from baton.core.tasks import Task
from baton.modules.whatsapp_webhook.quotes import ResolveQuoteJob, resolve_quote

TASKS = [Task(ResolveQuoteJob, resolve_quote)]
