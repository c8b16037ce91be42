"""Values that replace an unset criterion, in the search index and in the matching rule alike.

`coalesce(rooms, -1) IN (-1, 2)` is a b-tree condition that allows an index-only scan, whereas
`rooms IS NULL OR rooms = 2` needs a bitmap scan that reads the table. PostgreSQL uses an index
expression only for an identical query expression, so both take their constants from here.
"""

from sqlalchemy import Integer, String, literal_column

from bashirni.core.limits import MAX_PRICE

ANY_TEXT = literal_column("''", String)
ANY_ROOMS = literal_column("-1", Integer)
ANY_PRICE = literal_column(str(MAX_PRICE), Integer)
