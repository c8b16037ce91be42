"""Kuwait's governorates and areas, and car makes and models."""
