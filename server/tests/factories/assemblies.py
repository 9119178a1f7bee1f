from datetime import UTC, datetime, timedelta

import factory

from cotalume.database.assemblies import Assembly
from tests.factories.base import ModelFactory
from tests.factories.contracts import GroupFactory


class AssemblyFactory(ModelFactory):
    """On 2027-01-26 at 19:00 in Brasília, with bids until 18:00 of the day before."""

    class Meta:
        model = Assembly

    group = factory.SubFactory(GroupFactory)
    date = datetime(2027, 1, 26, 22, tzinfo=UTC)
    bid_cutoff = factory.LazyAttribute(lambda assembly: assembly.date - timedelta(hours=25))
    location = "Av. Central, 900, Curitiba"
