PASSWORD = "baton-dev-password"
LOGIN_DESCRIPTIONS = {
    "admin@example.com": "admin of the sample workspace",
    "agent@example.com": "agent",
    "agent2@example.com": "agent",
    "empty@example.com": "admin of an empty workspace",
    "noworkspace@example.com": "no workspace",
}
