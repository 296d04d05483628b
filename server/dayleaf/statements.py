"""Parameters shared by the statements that frequent routes keep in module constants.

Building a statement costs about as much CPU time as running it.
"""

from sqlalchemy import Uuid, bindparam

USER_ID = bindparam("user_id", type_=Uuid)
