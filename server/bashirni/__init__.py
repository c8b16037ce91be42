"""The server of the Bashirni marketplace."""
