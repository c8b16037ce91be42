"""Converts decoded video frames to upright BT.709 frames of at most 720p."""

from av.filter import Graph
from av.video.frame import VideoFrame
from av.video.reformatter import ColorPrimaries
from av.video.stream import VideoStream

MAX_SHORT_EDGE = 720
# Keyed by the counter-clockwise angle of the display matrix.
ROTATION_FILTERS = {
    90: [("transpose", "cclock")],
    180: [("hflip", ""), ("vflip", "")],
    270: [("transpose", "clock")],
}
# The PyAV wheel has no `zscale`. HLG is close enough to the BT.2020 curve for this filter.
BT2020_TO_BT709 = "all=bt709:iall=bt2020:itrc=bt2020-10"


def get_upright_size(frame: VideoFrame) -> tuple[int, int]:
    is_transposed = frame.rotation % 180 == 90
    return (frame.height, frame.width) if is_transposed else (frame.width, frame.height)


class FrameConverter:
    """Converts the frames of `stream`, whose geometry and colours `first_frame` describes."""

    def __init__(self, stream: VideoStream, first_frame: VideoFrame, pixel_format: str) -> None:
        filters = [*list_filters(stream, first_frame), ("format", pixel_format)]
        self._graph = Graph()
        self._graph.link_nodes(
            self._graph.add_buffer(template=first_frame, time_base=stream.time_base),
            *(self._graph.add(name, arguments) for name, arguments in filters),
            self._graph.add("buffersink"),
        ).configure()

    def convert_frame(self, frame: VideoFrame) -> VideoFrame:
        self._graph.vpush(frame)
        return self._graph.vpull()


def list_filters(stream: VideoStream, frame: VideoFrame) -> list[tuple[str, str]]:
    size = compute_scaled_size(stream, frame)
    if frame.color_primaries == ColorPrimaries.BT2020:
        filters = [("scale", size), ("colorspace", BT2020_TO_BT709)]
    else:
        filters = [("scale", f"{size}:out_color_matrix=bt709:out_range=limited")]
    return [*filters, ("setsar", "1"), *ROTATION_FILTERS.get(frame.rotation % 360, [])]


def compute_scaled_size(stream: VideoStream, frame: VideoFrame) -> str:
    display_width = frame.width * float(stream.sample_aspect_ratio or 1)
    scale = min(1, MAX_SHORT_EDGE / min(display_width, frame.height))
    # 4:2:0 chroma needs even dimensions.
    width, height = (max(2, round(edge * scale / 2) * 2) for edge in (display_width, frame.height))
    return f"w={width}:h={height}"
