"""Parameters shared by the statements that frequent routes keep in module constants.

Building a statement costs about as much CPU time as running it.
"""

from sqlalchemy import ARRAY, Uuid, any_, bindparam

USER_ID = bindparam("user_id", type_=Uuid)
ANY_USER_ID = any_(bindparam("user_ids", type_=ARRAY(Uuid)))
