"""Search criteria parsed from one Arabic or English sentence."""
