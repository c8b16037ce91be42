"""Upload, processing and serving of photos and videos."""
