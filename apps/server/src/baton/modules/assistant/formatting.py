"""Converts a Markdown reply to WhatsApp's markup, or to plain text for the web widget."""

import re
from collections.abc import Iterable

from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

from baton.core.text import sanitize_text, truncate_text
from baton.models.conversation import ConversationSource
from baton.modules.messages.schemas import MAX_TEXT_LENGTH

MARKERS_BY_SOURCE: dict[ConversationSource, dict[str, str]] = {
    ConversationSource.WHATSAPP: {"strong": "*", "heading": "*", "em": "_", "s": "~"},
    ConversationSource.WEB: {},
}
# Markdown would read the asterisks of "30*40*10 cm" as emphasis.
INTRAWORD_ASTERISK_PATTERN = re.compile(r"(?<=[^\W_])\*(?=[^\W_])")
# Rules that would drop or reinterpret ordinary text, such as "> 5 kg" or "<name>", stay disabled.
PARSER = MarkdownIt("zero").enable(
    [
        *("heading", "list", "table", "fence", "hr"),
        *("emphasis", "strikethrough", "backticks", "link", "image", "escape", "newline"),
    ]
)


def format_reply(markdown: str, source: ConversationSource) -> str:
    escaped_markdown = INTRAWORD_ASTERISK_PATTERN.sub(r"\\*", sanitize_text(markdown))
    text = render_node(SyntaxTreeNode(PARSER.parse(escaped_markdown)), MARKERS_BY_SOURCE[source])
    return truncate_text(text.strip(), MAX_TEXT_LENGTH)


def render_nodes(nodes: Iterable[SyntaxTreeNode], markers: dict[str, str], separator: str) -> str:
    return separator.join(filter(None, (render_node(node, markers) for node in nodes)))


def render_node(node: SyntaxTreeNode, markers: dict[str, str]) -> str:
    match node.type:
        case "root":
            return render_nodes(node.children, markers, "\n\n")
        case "bullet_list" | "ordered_list" | "table" | "thead" | "tbody":
            return render_nodes(node.children, markers, "\n")
        case "list_item":
            bullet = f"{node.info}{node.markup} " if node.info else "- "
            return bullet + render_nodes(node.children, markers, "\n")
        case "tr":
            return render_nodes(node.children, markers, " – ")
        case "softbreak" | "hardbreak":
            return "\n"
        case "text" | "code_inline" | "fence":
            return node.content.rstrip("\n")
        case "link":
            label, url = render_nodes(node.children, markers, ""), str(node.attrs["href"])
            return url if label == url else f"{label} ({url})"
        case _:
            marker = markers.get(node.type, "")
            # WhatsApp shows a doubled marker, as in a bold heading, literally.
            inner_markers = {name: value for name, value in markers.items() if value != marker}
            return marker + render_nodes(node.children, inner_markers, "") + marker
