from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.periods import PeriodQuerySchema
from tumako.core.schemas import Payload
from tumako.reports.sales import build_sales_report
from tumako.reports.schemas import SalesReportSchema

blueprint = create_protected_blueprint("reports", __name__)


@blueprint.get("/vendor/sales")
@blueprint.input(PeriodQuerySchema, location="query")
@blueprint.output(SalesReportSchema)
def get_sales_report(query_data: Payload) -> Payload:
    return build_sales_report(get_caller_id(), **query_data)
