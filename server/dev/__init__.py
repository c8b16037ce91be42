"""The development entry, its fake gateways and demo data. Production imports none of it."""
