"""Match alerts: inbox, pushes and live updates."""
