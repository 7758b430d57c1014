from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.paging import Page, PageQuerySchema
from tumako.core.periods import PeriodQuerySchema
from tumako.core.schemas import Payload
from tumako.reports import referrals
from tumako.reports.sales import build_sales_report
from tumako.reports.schemas import LinkStatsPageSchema, PromoterStatsSchema, SalesReportSchema

blueprint = create_protected_blueprint("reports", __name__)


@blueprint.get("/vendor/sales")
@blueprint.input(PeriodQuerySchema, location="query")
@blueprint.output(SalesReportSchema)
def get_sales_report(query_data: Payload) -> Payload:
    return build_sales_report(get_caller_id(), **query_data)


@blueprint.get("/promoter/stats")
@blueprint.input(PeriodQuerySchema, location="query")
@blueprint.output(PromoterStatsSchema)
def get_promoter_stats(query_data: Payload) -> Payload:
    return referrals.build_promoter_stats(get_caller_id(), **query_data)


@blueprint.get("/promoter/links")
@blueprint.input(PageQuerySchema, location="query")
@blueprint.output(LinkStatsPageSchema)
def list_link_stats(query_data: Payload) -> Page[Payload]:
    """List the caller's links with their results, newest first."""
    return referrals.list_link_stats(get_caller_id(), **query_data)
