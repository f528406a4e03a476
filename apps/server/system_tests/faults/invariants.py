"""Compares the database with what clients and providers saw. Each method lists violations."""

from collections import Counter, defaultdict
from itertools import pairwise


class RunResult:
    def __init__(self, cluster, simulator_state, acknowledged_texts):
        self.messages = cluster.execute_sql(
            "SELECT id::text, conversation_id, sender, body, delivery, delivery_failure, "
            "created_at FROM message WHERE type <> 'event' ORDER BY created_at"
        )
        self._notifications = cluster.execute_sql(
            "SELECT id::text, conversation_id, created_at FROM notification"
        )
        self._acknowledged_texts = acknowledged_texts
        self._sent_ids = [
            message.body["biz_opaque_callback_data"]
            for message in simulator_state.whatsapp.accepted_messages
        ]
        self._pushed_ids = {
            push.data["notification_id"] for push in simulator_state.push_gateway.pushes
        }

    def list_violations(self):
        return {
            "not_stored_once": self.list_texts_not_stored_once(),
            "neither_sent_nor_failed": self.list_silently_unsent_texts(),
            "sent_twice": self.list_ids_sent_twice(),
            "sent_out_of_order": self.list_texts_sent_out_of_order(),
            "neither_answered_nor_notified": self.list_unattended_texts(),
        }

    def list_texts_not_stored_once(self):
        stored_counts = Counter(message.body for message in self.messages)
        return [text for text in self._acknowledged_texts if stored_counts[text] != 1]

    def list_silently_unsent_texts(self):
        return [
            message.body
            for message in self.messages
            if message.sender != "customer"
            and message.delivery != "failed"
            and message.id not in self._sent_ids
        ]

    def list_ids_sent_twice(self):
        return [message_id for message_id, count in Counter(self._sent_ids).items() if count > 1]

    def list_texts_sent_out_of_order(self):
        messages_by_id = {message.id: message for message in self.messages}
        sent_by_conversation = defaultdict(list)
        for message in map(messages_by_id.get, self._sent_ids):
            sent_by_conversation[message.conversation_id].append(message)
        return [
            second.body
            for messages in sent_by_conversation.values()
            for first, second in pairwise(messages)
            if first.created_at > second.created_at
        ]

    def list_unattended_texts(self):
        replies = [message for message in self.messages if message.id in self._sent_ids]
        assistant_texts = {reply.body for reply in replies if reply.sender == "bot"}
        member_activity = [reply for reply in replies if reply.sender == "agent"] + [
            notification
            for notification in self._notifications
            if notification.id in self._pushed_ids
        ]
        last_activity_times = {
            item.conversation_id: item.created_at
            for item in sorted(member_activity, key=lambda item: item.created_at)
        }
        return [
            message.body
            for message in self.messages
            if message.sender == "customer"
            and f"You asked: {message.body}" not in assistant_texts
            and last_activity_times.get(message.conversation_id, message.created_at)
            <= message.created_at
        ]
