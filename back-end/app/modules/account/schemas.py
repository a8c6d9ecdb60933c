from app.shared.schemas import ApiModel, Revision


class DeleteDataResponse(ApiModel):
    data_deleted_revision: Revision
