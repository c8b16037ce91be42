from flask import Flask

from bashirni.sentences.lexicon import load_lexicon


def init_app(_app: Flask) -> None:
    # Building the phrase table takes about 0.1 s, which the first request should not pay.
    load_lexicon()
