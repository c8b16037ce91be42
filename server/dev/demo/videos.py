"""Makes a demo ad's video from a still image."""

import io
from pathlib import Path

import av
from PIL import Image, ImageOps

# H.264 within 720p, which the server serves without transcoding.
FRAME_WIDTH = 1080
FRAME_HEIGHT = 720
FRAME_RATE = 20
FRAME_COUNT = 80
PAN_PIXELS_PER_FRAME = 2


def encode_pan_video(image_path: Path) -> bytes:
    """Return an MP4 file that pans across the image from left to right."""
    canvas_size = (FRAME_WIDTH + FRAME_COUNT * PAN_PIXELS_PER_FRAME, FRAME_HEIGHT)
    with Image.open(image_path) as image:
        canvas = ImageOps.fit(ImageOps.exif_transpose(image).convert("RGB"), canvas_size)
    output = io.BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream(
            "h264", rate=FRAME_RATE, options={"preset": "ultrafast", "crf": "26"}
        )
        stream.cctx.width, stream.cctx.height = FRAME_WIDTH, FRAME_HEIGHT
        stream.cctx.pix_fmt = "yuv420p"
        for frame_index in range(FRAME_COUNT):
            left = frame_index * PAN_PIXELS_PER_FRAME
            frame_image = canvas.crop((left, 0, left + FRAME_WIDTH, FRAME_HEIGHT))
            container.mux(stream.encode(av.VideoFrame.from_image(frame_image)))
        container.mux(stream.encode(None))
    return output.getvalue()
